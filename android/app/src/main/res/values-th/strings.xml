<resources>
    <string name="widget_name">ร้านค้าประจำวัน</string>
    <string name="widget_description">เวลานับถอยหลังก่อนรีเซ็ตและข้อเสนอที่ดีที่สุดของวันนี้</string>
    <string name="widget_open_app">เปิดแอปเพื่อดูร้านค้าของคุณ</string>
</resources>
