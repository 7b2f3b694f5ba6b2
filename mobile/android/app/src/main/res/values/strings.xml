<resources>
    <string name="app_name">SalonSetu</string>
</resources>
