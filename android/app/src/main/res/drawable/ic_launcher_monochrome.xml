<!-- Generated from assets/icon/monochrome.svg by `npm run icons`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M51.5 41H68.5A2.5 2.5 0 0 1 68.5 46H67.5V50C67.5 60 76.4 65 82.7 76A4.7 4.7 0 0 1 78.6 83H41.4A4.7 4.7 0 0 1 37.3 76C43.6 65 52.5 60 52.5 50V46H51.5A2.5 2.5 0 0 1 51.5 41Z M42 77a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z M49.5 77a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z M49.5 69.5a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z M57 77a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z M57 69.5a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z M57 62a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z M57 54.5a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z M64.5 77a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z M64.5 69.5a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z M72 77a3 3 0 1 0 6 0a3 3 0 1 0 -6 0Z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="nonZero"
        android:pathData="M56.4 34.6a3.6 3.6 0 1 0 7.2 0a3.6 3.6 0 1 0 -7.2 0Z" />
</vector>
