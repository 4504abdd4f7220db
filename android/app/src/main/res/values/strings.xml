<resources>
    <string name="app_name">GymCheckFriend</string>
</resources>
