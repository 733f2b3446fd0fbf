<!-- The periodic update restores the reset alarm if the system has dropped it. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialKeyguardLayout="@layout/shop_widget"
    android:initialLayout="@layout/shop_widget"
    android:minWidth="180dp"
    android:minHeight="60dp"
    android:previewLayout="@layout/shop_widget"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="3"
    android:targetCellHeight="1"
    android:updatePeriodMillis="21600000"
    android:widgetCategory="home_screen|keyguard" />
