<resources>
    <color name="brand">#3fb9f2</color>
</resources>
