<resources>
    <string name="app_name">Gym Check Friend</string>
    <string name="widget_label">Friends at the gym</string>
    <string name="widget_description">See who is at the gym right now.</string>
</resources>
