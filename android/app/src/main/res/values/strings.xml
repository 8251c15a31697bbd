<resources>
  <string name="app_name">Wingcue</string>
</resources>
