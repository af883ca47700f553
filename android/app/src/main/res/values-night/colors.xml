<resources>
    <color name="page_background">#0C121B</color>
    <color name="primary">#6DB3FF</color>
</resources>
