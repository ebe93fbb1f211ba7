<resources>
    <string name="app_name">संदूक</string>
</resources>
