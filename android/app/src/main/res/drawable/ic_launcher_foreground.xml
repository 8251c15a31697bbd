<!-- The paths of src/assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M45,36H77.5Q79.3,36 79,37.8C78,42.8 74.5,46 69,46H46.9A14.5,14.5 0 0 0 33.2,46.5C34.6,40 39,36 45,36Z" />
  <path
    android:fillColor="#D1FAE5"
    android:pathData="M51,49H70.5Q72.3,49 72,50.8C71,55.8 67.5,59 62,59H55A14.5,14.5 0 0 0 51,49Z" />
  <path
    android:fillColor="#A7F3D0"
    android:pathData="M54.7,62H63.5Q65.3,62 65,63.8C64,68.8 60.5,72 55,72H46.9A14.5,14.5 0 0 0 54.7,62Z" />
  <path
    android:fillColor="#FFFFFF"
    android:pathData="M29,59A11.5,11.5 0 0 0 52,59A11.5,11.5 0 0 0 29,59ZM36.7,54Q36.7,52.3 38.2,53.2L46.3,58.1Q47.7,59 46.3,59.9L38.2,64.8Q36.7,65.7 36.7,64Z" />
</vector>
