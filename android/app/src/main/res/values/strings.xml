<resources>
    <string name="app_name">Hushtape</string>
</resources>
