<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="page">#000000</color>
    <color name="card">#1A1A1A</color>
    <color name="text">#FFFFFF</color>
    <color name="quiet">#9CA3AF</color>
    <color name="warm">#F59E0B</color>
    <color name="cool">#3B82F6</color>
</resources>
