<resources>
    <color name="primary">#4DB6AC</color>
    <color name="background">#0C1615</color>
</resources>
