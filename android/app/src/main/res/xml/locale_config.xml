<locale-config xmlns:android="http://schemas.android.com/apk/res/android">
    <locale android:name="en" />
    <locale android:name="id" />
    <locale android:name="es" />
    <locale android:name="pt-BR" />
    <locale android:name="ja" />
    <locale android:name="th" />
</locale-config>
