<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.7" android:scaleY="0.7">
        <path
            android:pathData="M24,74c0,-20 13,-32 30,-32s30,12 30,32M22,42h64M38,42v6M70,42v6M24,42v32M84,42v32"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="7" />
    </group>
</vector>
