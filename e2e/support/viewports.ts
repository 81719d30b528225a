export const PHONE_VIEWPORTS = [
    { width: 360, height: 640 },
    { width: 390, height: 844 },
];

export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };
