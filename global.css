@import 'tailwindcss';
