import '@expo/metro-runtime';
import './browser.css';
import './browser-fonts';
