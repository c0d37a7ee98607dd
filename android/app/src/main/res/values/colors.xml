<resources>
    <color name="page">#F3F4F6</color>
    <color name="brand">#2563EB</color>
</resources>
