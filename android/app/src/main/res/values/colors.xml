<resources>
    <color name="bootsplash_background">#004D46</color>
    <color name="ic_launcher_background">#E0F2F1</color>
    <color name="primary">#00796B</color>
    <color name="background">#F4F8F7</color>
</resources>
