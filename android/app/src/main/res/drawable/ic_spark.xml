<!-- Also the notification icon, which JavaScript refers to by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="54"
    android:viewportHeight="54">
    <path
        android:fillColor="#FFFFFF"
        android:pathData="M27,2 Q29,14 33.5,17.5 L27,21 L20.5,17.5 Q25,14 27,2 Z M52,27 Q40,29 36.5,33.5 L33,27 L36.5,20.5 Q40,25 52,27 Z M27,52 Q25,40 20.5,36.5 L27,33 L33.5,36.5 Q29,40 27,52 Z M2,27 Q14,25 17.5,20.5 L21,27 L17.5,33.5 Q14,29 2,27 Z M24.6,27 A2.4,2.4 0 1 0 29.4,27 A2.4,2.4 0 1 0 24.6,27 Z"
        android:strokeColor="#FFFFFF"
        android:strokeLineJoin="round"
        android:strokeWidth="1" />
</vector>
