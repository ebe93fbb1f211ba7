<?xml version="1.0" encoding="utf-8"?>
<!-- assets/trunk.svg, scaled into the 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.45"
        android:scaleY="0.45"
        android:translateX="27"
        android:translateY="26">
        <path
            android:fillColor="#FFFFFF"
            android:strokeColor="#B2DFDB"
            android:strokeWidth="2"
            android:strokeLineJoin="round"
            android:pathData="M26,15.5 L56,10.5 Q61,9.7 61.8,14.6 L68,52 L28,58 L22,21.3 Q21.2,16.3 26,15.5 Z" />
        <path
            android:strokeColor="#80CBC4"
            android:strokeWidth="3"
            android:strokeLineCap="round"
            android:pathData="M32,26.5 L52,23.2 M33.4,35 L47,32.7" />
        <path
            android:fillColor="#FFFFFF"
            android:strokeColor="#B2DFDB"
            android:strokeWidth="2"
            android:strokeLineJoin="round"
            android:pathData="M65,7.5 L95,12.5 Q99.8,13.3 99,18.3 L93,56 L53,50 L59.2,11.6 Q60,6.7 65,7.5 Z" />
        <path
            android:strokeColor="#00796B"
            android:strokeWidth="2.4"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:pathData="M73,19 L85,21 M72.3,23.7 L84.2,25.7 M75.5,19.4 C82.5,20.6 81.5,30.5 71.6,28.4 L78.6,37.5" />
        <path
            android:fillColor="#00695C"
            android:pathData="M11,66 H109 V103 Q109,112 100,112 H20 Q11,112 11,103 Z" />
        <path
            android:fillColor="#00897B"
            android:pathData="M7,70 V62 Q7,44 25,44 H95 Q113,44 113,62 V70 Z" />
        <path
            android:fillColor="#F5B942"
            android:pathData="M28,44 H35 V112 H28 Z M85,44 H92 V112 H85 Z" />
        <path
            android:fillColor="#F5B942"
            android:pathData="M55,59 H65 Q71,59 71,65 V79 Q71,85 65,85 H55 Q49,85 49,79 V65 Q49,59 55,59 Z" />
        <path
            android:fillColor="#004D46"
            android:pathData="M60,65 A4,4 0 0 1 61.8,72.57 V77.5 A1.8,1.8 0 0 1 58.2,77.5 V72.57 A4,4 0 0 1 60,65 Z" />
    </group>
</vector>
