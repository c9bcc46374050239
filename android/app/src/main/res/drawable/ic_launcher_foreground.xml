<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="18"
        android:translateY="18">
        <path
            android:pathData="M66,28 H46 a20,20 0 0,0 0,40 h20 M27,48 h29"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#3CCFF0"
            android:pathData="M60,28 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z M50,48 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z M60,68 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z" />
    </group>
</vector>
