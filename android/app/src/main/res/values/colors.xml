<resources>
    <color name="accent">#066F83</color>
    <color name="bootsplash_background">#0A3D62</color>
    <color name="window_background">#F4F5F7</color>
</resources>
