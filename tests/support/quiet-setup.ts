// Many tests provoke failures that the app logs as warnings. Those that care read the spy.
beforeEach(() => {
  jest
    .spyOn(console, "warn")
    .mockClear()
    .mockImplementation(() => {});
});
