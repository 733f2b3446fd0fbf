<resources>
    <string name="widget_name">Toko harian</string>
    <string name="widget_description">Hitung mundur reset dan penawaran terbaik hari ini.</string>
    <string name="widget_open_app">Buka aplikasi untuk melihat tokomu</string>
</resources>
