<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:gravity="center_vertical"
    android:orientation="horizontal"
    android:paddingStart="14dp"
    android:paddingEnd="14dp">

    <ImageView
        android:layout_width="28dp"
        android:layout_height="28dp"
        android:layout_marginEnd="12dp"
        android:contentDescription="@string/app_name"
        android:src="@drawable/ic_spark"
        android:tint="@color/text_primary" />

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:orientation="vertical">

        <LinearLayout
            android:id="@+id/widget_countdown_row"
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:orientation="horizontal"
            android:visibility="gone">

            <TextView
                android:id="@+id/widget_countdown_label"
                style="@style/WidgetText"
                android:layout_marginEnd="6dp"
                android:layout_weight="1" />

            <Chronometer
                android:id="@+id/widget_countdown"
                style="@style/WidgetText.Strong"
                android:fontFeatureSettings="tnum"
                android:textSize="18sp" />
        </LinearLayout>

        <TextView
            android:id="@+id/widget_title"
            style="@style/WidgetText.Strong"
            android:text="@string/widget_name" />

        <TextView
            android:id="@+id/widget_detail"
            style="@style/WidgetText"
            android:maxLines="2"
            android:text="@string/widget_description" />
    </LinearLayout>
</LinearLayout>
