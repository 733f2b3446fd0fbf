<resources>
    <string name="widget_name">Loja diária</string>
    <string name="widget_description">O tempo até a renovação e a melhor oferta de hoje.</string>
    <string name="widget_open_app">Abra o app para ver sua loja</string>
</resources>
