<!-- Android 7 has no adaptive icons. -->
<inset xmlns:android="http://schemas.android.com/apk/res/android" android:drawable="@drawable/logo" />
