<resources>
    <string name="widget_name">デイリーストア</string>
    <string name="widget_description">更新までの残り時間と今日のベストオファーを表示します。</string>
    <string name="widget_open_app">アプリを開いてストアを確認</string>
</resources>
