<resources>
    <color name="app_background">#F5F2FC</color>
    <color name="icon_background">#0E0A1A</color>
    <color name="text_primary">#170F2E</color>
    <color name="text_secondary">#4E4667</color>
    <color name="text_accent">#6129DC</color>
</resources>
