<!-- The shapes of assets/logo.svg, whose 64 units fill the visible 72 dp of the 108 dp canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="16"
        android:translateY="16">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M13,21a4,4 0,0 1,4 -4h9.5a3,3 0,0 1,2.3 1.1L32,22h15a4,4 0,0 1,4 4v18a4,4 0,0 1,-4 4H17a4,4 0,0 1,-4 -4z" />
        <path
            android:pathData="M25,35a7,7 0,1 0,14 0a7,7 0,1 0,-14 0z"
            android:strokeColor="#1269C9"
            android:strokeWidth="3.6" />
        <path
            android:fillColor="#FFB938"
            android:pathData="M42.3,28a2.2,2.2 0,1 0,4.4 0a2.2,2.2 0,1 0,-4.4 0z" />
    </group>
</vector>
