<resources>
    <string name="app_name">Phusa</string>
</resources>
