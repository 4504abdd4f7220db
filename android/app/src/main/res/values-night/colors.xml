<resources>
    <color name="app_background">#0A1322</color>
    <color name="app_primary">#A9CBFF</color>
</resources>
