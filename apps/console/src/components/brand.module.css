.kenteStrip {
  flex: none;
  height: 12px;
  background:
    repeating-linear-gradient(
      90deg,
      var(--artwork-gold) 0 22px,
      transparent 0 44px,
      var(--artwork-red) 0 52px,
      var(--artwork-black) 0 58px,
      var(--artwork-red) 0 66px,
      transparent 0 88px
    ),
    linear-gradient(var(--artwork-green) 0 4px, var(--artwork-gold) 0 8px, var(--artwork-green) 0);
}
