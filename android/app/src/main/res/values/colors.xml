<resources>
    <color name="accent">#007A8B</color>
    <color name="icon_background">#FFFFFF</color>
    <color name="page_background">#F4F6F9</color>
    <color name="primary">#0A3D62</color>
</resources>
