@import './base.css';
@import './layout.css';
@import './sidebar.css';
@import './controls.css';
@import './forms.css';
@import './lists.css';
@import './differences.css';
