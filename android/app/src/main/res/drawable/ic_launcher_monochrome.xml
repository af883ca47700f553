<!-- A themed icon uses alpha only, so the lens ring and the flash are cut out of the folder. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group
        android:translateX="16"
        android:translateY="16">
        <path
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M13,21a4,4 0,0 1,4 -4h9.5a3,3 0,0 1,2.3 1.1L32,22h15a4,4 0,0 1,4 4v18a4,4 0,0 1,-4 4H17a4,4 0,0 1,-4 -4z M23.2,35a8.8,8.8 0,1 0,17.6 0a8.8,8.8 0,1 0,-17.6 0z M26.8,35a5.2,5.2 0,1 0,10.4 0a5.2,5.2 0,1 0,-10.4 0z M42.3,28a2.2,2.2 0,1 0,4.4 0a2.2,2.2 0,1 0,-4.4 0z" />
    </group>
</vector>
