<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="96" android:viewportHeight="96">
    <group android:translateX="0" android:translateY="0">
        <path android:pathData="M49 53C49 32 59 15 79 12C80 34 69 51 49 53ZM44 53C29 52 20 42 19 27C35 28 44 38 44 53Z" android:fillColor="#FFFFFF" />
        <path android:pathData="M14 67q8.5-7 17 0t17 0t17 0t17 0M31 80q8.5 7 17 0t17 0" android:strokeColor="#FFFFFF" android:strokeWidth="6" android:strokeLineCap="round" />
    </group>
</vector>
