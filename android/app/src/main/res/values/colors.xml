<resources>
    <color name="background">#F7F5F0</color>
    <color name="accent_text">#C42F15</color>
    <color name="icon_background">#140B07</color>
    <color name="icon_foreground">#FF5A3C</color>
</resources>
