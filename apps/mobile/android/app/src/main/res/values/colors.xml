<resources>
    <color name="accent">#0066D6</color>
    <color name="icon_background">#1D4F9F</color>
    <color name="window_background">#FFFFFF</color>
</resources>
