<resources>
    <color name="app_background">#0E0A1A</color>
    <color name="text_primary">#F7F4FF</color>
    <color name="text_secondary">#BDB5D4</color>
    <color name="text_accent">#C3A6FF</color>
</resources>
