<resources>
    <string name="widget_name">Tienda diaria</string>
    <string name="widget_description">El tiempo hasta el reinicio y la mejor oferta de hoy.</string>
    <string name="widget_open_app">Abre la app para ver tu tienda</string>
</resources>
