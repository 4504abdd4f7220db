<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_primary">#133E87</color>
</resources>
