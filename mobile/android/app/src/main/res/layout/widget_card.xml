<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:baselineAligned="false"
    android:orientation="horizontal"
    android:padding="14dp">

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            android:id="@+id/widget_name"
            style="@style/WidgetBoldText"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:text="@string/widget_sample_name" />

        <TextView
            android:id="@+id/widget_figure"
            style="@style/WidgetFigure"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:text="@string/widget_sample_figure" />

        <TextView
            android:id="@+id/widget_label"
            style="@style/WidgetText"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:maxLines="2"
            android:text="@string/widget_sample_label" />

        <TextView
            android:id="@+id/widget_date"
            style="@style/WidgetQuietText"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:text="@string/widget_sample_date" />

        <TextView
            android:id="@+id/widget_note"
            style="@style/WidgetQuietText"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:maxLines="2"
            android:visibility="gone" />
    </LinearLayout>

    <LinearLayout
        android:id="@+id/widget_extras"
        android:layout_width="0dp"
        android:layout_height="match_parent"
        android:layout_weight="1"
        android:orientation="vertical"
        android:layout_marginStart="16dp"
        android:visibility="gone">

        <ImageView
            android:id="@+id/widget_dial"
            android:layout_width="match_parent"
            android:layout_height="0dp"
            android:layout_weight="1"
            android:importantForAccessibility="no"
            android:scaleType="fitCenter" />

        <TextView
            android:id="@+id/widget_destination"
            style="@style/WidgetText"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:layout_marginTop="4dp"
            android:gravity="center" />

        <TextView
            android:id="@+id/widget_following"
            style="@style/WidgetQuietText"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:gravity="center"
            android:maxLines="2" />
    </LinearLayout>
</LinearLayout>
