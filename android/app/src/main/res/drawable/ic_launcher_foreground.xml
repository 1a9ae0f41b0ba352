<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="0.62" android:scaleY="0.62">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M19,23 a4,4 0 0 1 4,-4 h25 a29,29 0 0 1 29,29 v25 a4,4 0 0 1 -4,4 h-4 a4,4 0 0 1 -4,-4 V48 a17,17 0 0 0 -34,0 v25 a4,4 0 0 1 -4,4 h-4 a4,4 0 0 1 -4,-4 Z" />
        <path
            android:fillColor="#FFC53D"
            android:pathData="M48,66.92 C46.75,66.92 35.52,59.74 35.52,52.26 C35.52,48.1 38.64,45.39 41.97,45.39 C44.67,45.39 46.75,46.85 48,48.93 C49.25,46.85 51.33,45.39 54.03,45.39 C57.36,45.39 60.48,48.1 60.48,52.26 C60.48,59.74 49.25,66.92 48,66.92 Z" />
    </group>
</vector>
