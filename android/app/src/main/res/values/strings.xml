<resources>
    <string name="app_name" translatable="false">Buyphase</string>
    <string name="widget_name">Daily shop</string>
    <string name="widget_description">The reset countdown and today’s best offer.</string>
    <string name="widget_open_app">Open the app to see your shop</string>
</resources>
