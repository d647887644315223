<resources>
    <color name="background">#1B1815</color>
    <color name="accent_text">#FF7357</color>
</resources>
