<resources>
    <string name="app_name">Hushtape</string>
    <string name="input_built_in">Built-in microphone</string>
    <string name="input_wired_headset">Headset microphone</string>
</resources>
