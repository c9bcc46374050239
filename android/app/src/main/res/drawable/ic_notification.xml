<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.375"
        android:scaleY="0.375"
        android:translateX="-6"
        android:translateY="-6">
        <path
            android:pathData="M66,28 H46 a20,20 0 0,0 0,40 h20 M27,48 h29"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M60,28 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z M50,48 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z M60,68 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z" />
    </group>
</vector>
