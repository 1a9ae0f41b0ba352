<resources>
    <string name="app_name">Nearkind</string>
</resources>
