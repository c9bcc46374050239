<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path android:pathData="M24,0 H72 A24,24 0 0,1 96,24 V72 A24,24 0 0,1 72,96 H24 A24,24 0 0,1 0,72 V24 A24,24 0 0,1 24,0 Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:endColor="#0A7C99"
                android:endX="96"
                android:endY="96"
                android:startColor="#0B3446"
                android:startX="0"
                android:startY="0"
                android:type="linear" />
        </aapt:attr>
    </path>
    <path
        android:pathData="M66,28 H46 a20,20 0 0,0 0,40 h20 M27,48 h29"
        android:strokeColor="#FFFFFF"
        android:strokeLineCap="round"
        android:strokeWidth="7" />
    <path
        android:fillColor="#3CCFF0"
        android:pathData="M60,28 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z M50,48 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z M60,68 a7,7 0 1,0 14,0 a7,7 0 1,0 -14,0 Z" />
</vector>
