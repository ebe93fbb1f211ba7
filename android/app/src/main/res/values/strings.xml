<resources>
    <string name="app_name">Sandook</string>
</resources>
