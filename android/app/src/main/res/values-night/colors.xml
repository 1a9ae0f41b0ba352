<resources>
    <color name="accent">#5CD3E4</color>
    <color name="window_background">#0A141D</color>
</resources>
