<resources>
    <color name="logo_background">#1269C9</color>
    <color name="page_background">#F5FAFF</color>
    <color name="primary">#1269C9</color>
</resources>
