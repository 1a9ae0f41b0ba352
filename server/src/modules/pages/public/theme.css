:root {
  --font-family: 'Inter Variable', system-ui, sans-serif;
  --surface: #ffffff;
  --on-surface: #0f1f2e;
  --on-surface-variant: #55626f;
  --text-link: #066f83;
  --border: #e4e8ec;
  --outline: #808c9a;
  --primary: #0a3d62;
  --on-primary: #ffffff;
  --accent-container: #e0f4f7;
  --danger: #b9223a;
  --danger-container: #fde8eb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --surface: #14222f;
    --on-surface: #f1f5f8;
    --on-surface-variant: #a3b3c2;
    --text-link: #5cd3e4;
    --border: #263949;
    --outline: #71859a;
    --primary: #5cd3e4;
    --on-primary: #06263d;
    --accent-container: #103a47;
    --danger: #ff9aa8;
    --danger-container: #43202b;
  }
}
