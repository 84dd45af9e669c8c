<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Vacation Countdown</string>
    <string name="widget_name">Next trip</string>
    <string name="widget_description">The days until you leave, then until you head home.</string>

    <!-- Shown only in the widget picker. -->
    <string name="widget_sample_name">Summer in Lisbon</string>
    <string name="widget_sample_figure">12 days</string>
    <string name="widget_sample_label">until you leave</string>
    <string name="widget_sample_date">Sat 17 Jul</string>
</resources>
