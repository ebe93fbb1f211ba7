<?xml version="1.0" encoding="utf-8"?>
<!-- The trunk in outline, for themed icons. -->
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
            android:strokeColor="#000000"
            android:strokeWidth="6"
            android:strokeLineJoin="round"
            android:strokeLineCap="round"
            android:pathData="M10,55 V47 Q10,29 28,29 H92 Q110,29 110,47 V55 H73 M47,55 H10 M14,55 V88 Q14,97 23,97 H97 Q106,97 106,88 V55 M32,29 V97 M88,29 V97" />
        <path
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M54,44 H66 Q73,44 73,51 V67 Q73,74 66,74 H54 Q47,74 47,67 V51 Q47,44 54,44 Z M60,51 A4.5,4.5 0 0 1 62,59.5 V65 A2,2 0 0 1 58,65 V59.5 A4.5,4.5 0 0 1 60,51 Z" />
    </group>
</vector>
